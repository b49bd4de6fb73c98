import type { JSX } from 'react';

import { commitEdit } from '../../app/editThunks';
import { createProject } from '../../app/projectThunks';
import { selectProject } from '../../app/selectors';
import { updateProject } from '../../domain/edits/homeEdits';
import { createEmptyDocument } from '../../domain/model/document';
import { MAX_ADDRESS_LENGTH, MAX_PROJECT_NAME_LENGTH } from '../../domain/model/limits';
import { projectSchema } from '../../domain/model/schemas';
import { useAppDispatch, useAppSelector } from '../hooks/storeHooks';
import { useServices } from '../hooks/useServices';
import type { RootScreenProps } from '../navigation/routes';
import { EditorScaffold } from './form/EditorScaffold';
import { FormTextField } from './form/FormFields';
import { requiredNameSchema } from './form/formSchemas';
import { useEditorForm } from './form/useEditorForm';

const projectFormSchema = projectSchema
  .pick({ addressLabel: true, notes: true })
  .extend({ name: requiredNameSchema.pipe(projectSchema.shape.name) });

export function ProjectEditor({ route, navigation }: RootScreenProps<'ProjectEditor'>): JSX.Element {
  const { isNew } = route.params;
  const dispatch = useAppDispatch();
  const { createId, getCurrentTime } = useServices();
  const { name, addressLabel, notes } = useAppSelector(selectProject);

  function openSetup(): void {
    navigation.reset({
      index: 2,
      routes: [{ name: 'Projects' }, { name: 'ProjectHome' }, { name: 'Setup' }],
    });
  }

  const editor = useEditorForm({
    schema: projectFormSchema,
    defaultValues: isNew ? { name: '', addressLabel: '', notes: '' } : { name, addressLabel, notes },
    save(values) {
      if (!isNew) return dispatch(commitEdit(updateProject(values), 'Saved project details'));
      const timestamp = getCurrentTime().toISOString();
      const project = { ...values, id: createId(), setupStep: 0, createdAt: timestamp, updatedAt: timestamp };
      return dispatch(createProject(createEmptyDocument(project)));
    },
    onSaved: isNew ? openSetup : undefined,
  });
  const { control } = editor.form;

  return (
    <EditorScaffold title={isNew ? 'New project' : 'Project details'} editor={editor}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Such as “Home” or the client’s street"
        autoFocus={isNew}
        autoCapitalize="words"
        invalidMessage={`Enter a name of up to ${MAX_PROJECT_NAME_LENGTH} characters`}
      />
      <FormTextField
        control={control}
        name="addressLabel"
        label="Address"
        placeholder="Optional; printed on reports"
        autoCapitalize="words"
        invalidMessage={`Use up to ${MAX_ADDRESS_LENGTH} characters`}
      />
      <FormTextField control={control} name="notes" label="Site notes" placeholder="Optional" multiline />
    </EditorScaffold>
  );
}

import type { JSX } from 'react';
import { useController, type FieldValues } from 'react-hook-form';

import type { EntityRef } from '../../../domain/model/document';
import { describeEntity } from '../../../formats/text/entityText';
import { BreakerBadges, getBreakerBadges } from '../../components/BreakerBadges';
import { ListRow } from '../../components/ListRow';
import { useFeedGraph } from '../../hooks/storeHooks';
import type { FieldProps } from './FormFields';
import { usePickEntity, type EntityPickerOptions } from './usePickEntity';

interface EntityPickerRowProps extends Omit<EntityPickerOptions, 'title'> {
  readonly label: string;
  /** Shown in place of the value while the schema rejects the field. */
  readonly error?: string;
  /** Shown while nothing is picked. Defaults to `noneLabel`. */
  readonly placeholder?: string;
}

/** A value row that picks one entity, or none when `noneLabel` is given. */
export function EntityPickerRow({
  label,
  error,
  placeholder,
  ...options
}: EntityPickerRowProps): JSX.Element {
  const graph = useFeedGraph();
  const pickEntity = usePickEntity({ ...options, title: label });
  const entity: EntityRef | null = options.selectedId ? { type: options.type, id: options.selectedId } : null;
  return (
    <ListRow
      title={label}
      titleColor={error ? 'dangerText' : undefined}
      value={
        error ??
        (entity ? describeEntity(graph, entity).name : (placeholder ?? options.noneLabel ?? 'Choose'))
      }
      accessory={entity?.type === 'circuit' && <BreakerBadges badges={getBreakerBadges(graph, entity)} />}
      onPress={pickEntity}
    />
  );
}

type FormEntityRowProps<Values extends FieldValues> = FieldProps<Values> &
  Omit<EntityPickerRowProps, 'selectedId' | 'onPick' | 'error'>;

/** Binds `EntityPickerRow` to a field that holds an ID. */
export function FormEntityRow<Values extends FieldValues>({
  control,
  name,
  ...rowProps
}: FormEntityRowProps<Values>): JSX.Element {
  const { field, fieldState } = useController({ control, name });
  return (
    <EntityPickerRow
      {...rowProps}
      selectedId={field.value}
      onPick={field.onChange}
      error={fieldState.error && 'Choose one'}
    />
  );
}

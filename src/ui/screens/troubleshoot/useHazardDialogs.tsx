import type { Hazard } from '../../../domain/model/troubleshootSchemas';
import type { SessionView } from '../../../domain/troubleshooting/sessionView';
import { HAZARD_TEXTS } from '../../../formats/troubleshooting/hazardText';
import { ActionButton } from '../../components/ActionButton';
import { AppText } from '../../components/AppText';
import { Notice } from '../../components/Notice';
import { ShutoffList } from '../../components/ShutoffList';
import { useShowDialog } from '../../dialogs/DialogHost';
import { Sheet } from '../../dialogs/Sheet';
import { useFeedGraph } from '../../hooks/storeHooks';
import { HazardList } from './HazardList';

export interface HazardContext {
  readonly view: SessionView;
  readonly onStop: (hazard: Hazard) => void;
}

interface HazardDialogs {
  readonly showHazardList: () => Promise<void>;
  readonly showHazardAdvice: (hazard: Hazard) => Promise<void>;
}

const SHUTOFF_HAZARDS: readonly Hazard[] = ['burning', 'shared_neutral'];

/** Outside a session there is no `context`, and the dialogs only give advice. */
export function useHazardDialogs(context?: HazardContext): HazardDialogs {
  const showDialog = useShowDialog();
  const graph = useFeedGraph();

  async function showHazardAdvice(hazard: Hazard): Promise<void> {
    const { condition, action, advice } = HAZARD_TEXTS[hazard];
    const targetItem = graph.nodesByItemId.get(context?.view.session.targetId ?? '')?.[0].item;
    const shouldStop = await showDialog<boolean>((close) => (
      <Sheet
        title={action}
        footer={
          <>
            {context && <ActionButton label="Stop and save this" tone="danger" onPress={() => close(true)} />}
            <ActionButton label={context ? 'This is not happening' : 'Close'} onPress={() => close()} />
          </>
        }
      >
        <Notice tone="danger" message={condition} />
        <AppText variant="label">{advice}</AppText>
        {targetItem && SHUTOFF_HAZARDS.includes(hazard) && <ShutoffList item={targetItem} />}
      </Sheet>
    ));
    if (shouldStop) context?.onStop(hazard);
  }

  async function showHazardList(): Promise<void> {
    const hazard = await showDialog<Hazard>((close) => (
      <Sheet
        title="Is any of this happening?"
        footer={<ActionButton label="None of these" onPress={() => close()} />}
      >
        <HazardList view={context?.view} onSelect={close} />
      </Sheet>
    ));
    if (hazard) await showHazardAdvice(hazard);
  }

  return { showHazardList, showHazardAdvice };
}

import { collectReachable, memoizeByIdentity, removeDuplicates } from '../collections';
import {
  getItemNodes,
  isWiredNode,
  listSourceNodes,
  listTargetNodes,
  type FeedGraph,
  type FeedNode,
  type Supply,
} from './feedNode';

/** A set of device and junction box nodes that connections join, in either direction. */
interface WiringComponent {
  readonly supplies: readonly Supply[];
  /** Nodes of a shared box that may feed the component, because the record does not say which circuit does. */
  readonly possibleSources: readonly FeedNode[];
}

const getComponentCache = memoizeByIdentity<FeedGraph, Map<FeedNode, WiringComponent>>(() => new Map());

function listPossibleSources(graph: FeedGraph, node: FeedNode): FeedNode[] {
  const hasRecordedCircuit = !node.isCircuitInherited && node.circuitId !== null;
  return listSourceNodes(node)
    .filter((source) => !hasRecordedCircuit || source.circuitId !== node.circuitId)
    .flatMap((source) => getItemNodes(graph, source.item.id).slice(1));
}

function getComponent(graph: FeedGraph, startNode: FeedNode): WiringComponent {
  const cache = getComponentCache(graph);
  const cachedComponent = cache.get(startNode);
  if (cachedComponent) return cachedComponent;
  const nodes = [
    ...collectReachable([startNode], (node) =>
      [...listSourceNodes(node), ...listTargetNodes(node)].filter(isWiredNode),
    ),
  ];
  const component = {
    supplies: removeDuplicates(nodes.flatMap((node) => node.supplies)),
    possibleSources: nodes.flatMap((node) => listPossibleSources(graph, node)),
  };
  for (const node of nodes) cache.set(node, component);
  return component;
}

/** Returns every supply that recorded wiring joins, or may join, to the device and junction box `nodes`. */
export function listJoinedSupplies(graph: FeedGraph, nodes: readonly FeedNode[]): Supply[] {
  const getComponents = (members: readonly FeedNode[]): WiringComponent[] =>
    members.map((node) => getComponent(graph, node));
  const components = collectReachable(getComponents(nodes), (component) =>
    getComponents(component.possibleSources),
  );
  return [...components].flatMap((component) => component.supplies);
}

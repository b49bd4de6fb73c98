/** The materials of the panel drawing. */
export const panelColors = {
  enclosure: '#1a4552',
  well: '#0a2e39',
  wellEdge: '#06232c',
  wellIcon: '#4d7480',
  busBar: '#b58900',
  busBarShine: '#e3b341',
  busStab: '#6b5c17',
  slotNumber: '#cfdad8',

  casing: '#131d22',
  recess: '#04090b',
  trippedRecess: '#c42b28',
  handle: '#4a5b64',
  handleEdge: '#71838b',
  testButton: '#fdf6e3',

  card: '#fdf6e3',
  blankCard: '#d5d6c8',
  cardText: '#073642',
  cardCaption: '#465a61',
  cardLink: '#15517f',
  cardAlert: '#a81f1c',
  cardWarning: '#9c4308',
  noCircuit: '#7d8f93',

  validTarget: 'rgba(169, 194, 63, 0.22)',
  invalidTarget: 'rgba(196, 43, 40, 0.45)',
} as const;

export const panelShadows = {
  enclosure: 'inset 0 0 0 1px #3d6672, inset 0 2px 0 #4d7480',
  casing: '0 2px 0 #04090b',
  handle: '0 1px 2px rgba(0, 0, 0, 0.7), inset 0 -7px 8px rgba(0, 0, 0, 0.28)',
  lifted: '0 12px 20px rgba(0, 0, 0, 0.55)',
  tray: '0 -4px 14px rgba(0, 0, 0, 0.4)',
} as const;

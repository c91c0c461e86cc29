export const sceneMessages = {
  expandPanel: 'Show more details',
  collapsePanel: 'Show the picture',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  visitedTile: (name: string): string => `${name}, visited`,
};

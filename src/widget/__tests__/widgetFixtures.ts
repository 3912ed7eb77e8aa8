import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';

export const SMALL_SIZE = { width: 170, height: 170 };
export const MEDIUM_SIZE = { width: 364, height: 170 };

function createEntry(
  localDate,
  state,
  percentage,
  summaryText,
  fractions = [],
) {
  return {
    localDate,
    state,
    percentage,
    percentageText: `${percentage}%`,
    summaryText,
    segments: fractions.map(fraction => ({ category: 'upperBody', fraction })),
  };
}

export const SNAPSHOT = {
  title: 'Today',
  expiredText: 'Open Tallybell',
  entries: [
    createEntry('2027-03-01', 'allDone', 100, '2 of 2 done', [1, 1]),
    createEntry('2027-03-02', 'inProgress', 0, '0 of 2 done', [0, 0]),
    createEntry('2027-03-03', 'restDay', 0, 'Rest day'),
    createEntry('2027-03-04', 'noExercises', 0, 'Add an exercise'),
  ],
};

function flattenTree(tree) {
  return [tree, ...tree.children.flatMap(flattenTree)];
}

/** Builds `element` as the library does before it calls its native module. */
export function listNativeProps(element, type) {
  return flattenTree(buildWidgetTree(element))
    .filter(node => node.type === type)
    .map(node => node.props);
}

export function listTexts(element) {
  return listNativeProps(element, 'TextWidget').map(props => props.text);
}

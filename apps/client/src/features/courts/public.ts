export { lengthChoices, useCourtChoices, useSports } from './choices';
export { describeBlock } from './describe-block';

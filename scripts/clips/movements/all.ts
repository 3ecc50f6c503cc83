import type { Movements } from '../movement';
import { CARDIO } from './cardio';
import { CORE } from './core';
import { LOWER_BODY } from './lower-body';
import { MOBILITY } from './mobility';
import { PULLING } from './pulling';
import { PUSHING } from './pushing';
import { RACQUET } from './racquet';

export const MOVEMENTS: Movements = {
  ...LOWER_BODY,
  ...PUSHING,
  ...PULLING,
  ...CORE,
  ...CARDIO,
  ...MOBILITY,
  ...RACQUET,
};

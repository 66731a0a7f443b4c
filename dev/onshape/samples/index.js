import {conveyor} from './conveyor.js';
import {gearDrive} from './gearDrive.js';
import {renderingShapes} from './renderingShapes.js';
import {robotArm} from './robotArm/index.js';
import {testShapes} from './testShapes.js';
import {wallBracket} from './wallBracket.js';
import {workbench} from './workbench.js';

export const SAMPLES = {
  gearDrive,
  workbench,
  wallBracket,
  conveyor,
  robotArm,
  testShapes,
  renderingShapes,
};

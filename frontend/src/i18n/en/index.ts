import { changes } from './changes';
import { general } from './general';
import { week } from './week';

export const en = { ...general, ...week, ...changes };

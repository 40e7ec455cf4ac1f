import { InvalidArgumentError, Option } from 'commander';
import { CellFault } from './sheets/cells';

/** Options are typed as cells are. */
export const asOption =
  <T>(read: (text: string) => T) =>
  (text: string) => {
    try {
      return read(text);
    } catch (fault) {
      throw fault instanceof CellFault ? new InvalidArgumentError(`It ${fault.message}.`) : fault;
    }
  };

export const noteOption = () => new Option('--note <text>', 'a reason, which the app shows with the change');

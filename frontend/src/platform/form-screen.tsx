import * as forms from '@/forms';

// eslint-disable-next-line import/namespace -- the type checks the name
export const formScreen = (name: keyof typeof forms) => forms[name];

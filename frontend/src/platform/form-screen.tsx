import * as forms from '@/forms';

export const formScreen = (name: keyof typeof forms) => forms[name];

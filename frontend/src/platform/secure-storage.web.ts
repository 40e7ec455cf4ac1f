export const secureStorage = localStorage;

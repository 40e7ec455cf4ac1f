export const serverAddress = location.origin;

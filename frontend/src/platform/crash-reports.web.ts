export const sendsCrashReports = false;

export function reportCrash(error: Error) {
  console.error(error);
}

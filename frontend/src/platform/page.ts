/** An installed app has its files, and its language, from the system. */
export function setUpPage(_language: string) {}

/** expo-localization would first load the number formats, which is slow. */
export const preferredLanguages = () => navigator.languages.map((tag) => tag.split('-')[0]);

export const LANGUAGES = ['en', 'ko'];
export const DEFAULT_LANGUAGE = 'en';

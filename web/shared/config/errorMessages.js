import { MAX_NAME_LENGTH } from '@hanip/rules';
import i18n from './i18n';

// Words the short key that a schema, or the server, gives for a field's fault.
export function fieldErrorMessage(key, { max = MAX_NAME_LENGTH } = {}) {
  return i18n.t([`fieldErrors.${key}`, 'fieldErrors.invalid'], { max });
}

export function errorMessage({ code, details = {} }) {
  if (details.fields) return fieldErrorMessage(Object.values(details.fields)[0]);

  return i18n.t([`errors.${code}`, 'errors.UNKNOWN'], {
    contactEmail: details.contactEmail,
    limit: details.limit,
    minutes: Math.ceil(details.retryAfterSeconds / 60),
  });
}

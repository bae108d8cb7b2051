import i18n from '../../../shared/config/i18n';

// What was done, such as "Opened the region". An action's text can use the entry's details, of
// which `fields` becomes a list of the fields' names.
export default function describeEntry({ action, details }) {
  const fieldNames = details?.fields?.map((field) => i18n.t(`activity.fields.${field}`, field));
  const fields = new Intl.ListFormat(i18n.language).format(new Set(fieldNames));
  return i18n.t(`activity.actions.${action}`, {
    count: details?.count,
    replace: { ...details, fields },
  });
}

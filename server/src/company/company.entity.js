import { EntitySchema } from 'typeorm';

export const COMPANY_ID = 1;

const optionalText = { type: 'text', nullable: true };

// Who runs this Hanip, and where its apps are published. The migration makes the only row.
export const Company = new EntitySchema({
  name: 'Company',
  tableName: 'company',
  columns: {
    id: { type: 'integer', primary: true },
    name: optionalText,
    address: optionalText,
    phone: optionalText,
    supportEmail: optionalText,
    privacyOfficer: optionalText,
    appStoreUrl: optionalText,
    playStoreUrl: optionalText,
    appleTeamId: optionalText,
    androidPackage: optionalText,
    androidFingerprints: { type: 'text', array: true, default: '{}' },
  },
});

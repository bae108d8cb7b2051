export default function companyCalls(stack, asOperator) {
  const body = {
    name: 'Example Co.',
    phone: '02-345-6789',
    supportEmail: 'help@example.com',
    appStoreUrl: 'https://example.com/app',
    androidPackage: 'com.example.app',
    androidFingerprints: [Array(32).fill('AB').join(':')],
  };
  return {
    'GET /operator/company': () => asOperator(),
    'PATCH /operator/company': () => asOperator({ body }),
  };
}

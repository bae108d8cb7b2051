const { describeApp } = require('./app.shared');

// Without this check the app would build, and then fail at its first call on a customer's phone.
function checkApiUrl(text) {
  const advice = "Set it to the server's address, such as https://api.example.com";
  if (!text) throw new Error(`EXPO_PUBLIC_API_URL is not set. ${advice}`);

  const url = URL.parse(text);
  if (url?.protocol !== 'https:' || url.href !== `${url.origin}/`) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https address with no path. ${advice}`);
  }
}

module.exports = () => {
  checkApiUrl(process.env.EXPO_PUBLIC_API_URL);
  const app = describeApp({ id: 'app.hanip', assets: './assets' });

  // The app opens shops' links, once the server's /.well-known/ files have vouched for it.
  const { hostname } = new URL(process.env.EXPO_PUBLIC_API_URL);
  const shopLinks = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: [{ scheme: 'https', host: hostname, pathPrefix: '/s/' }],
  };
  return {
    ...app,
    ios: { ...app.ios, associatedDomains: [`applinks:${hostname}`] },
    android: { ...app.android, intentFilters: [shopLinks] },
  };
};

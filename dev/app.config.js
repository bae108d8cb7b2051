const { describeApp } = require('@hanip/mobile/app.shared');

// Its own id lets this build sit beside the real app on a phone.
module.exports = () => ({
  ...describeApp({ id: 'app.hanip.dev', assets: '../mobile/assets' }),
  platforms: ['ios', 'android', 'web'],
  web: { favicon: '../mobile/assets/icon.png' },
});

const INTERNET_PERMISSION = 'android.permission.INTERNET';

/** app.json blocks the network permission. A development build needs it to reach Metro. */
module.exports = ({ config }) => {
  if (process.env.APP_VARIANT !== 'development') return config;

  const blockedPermissions = config.android.blockedPermissions.filter(
    (permission) => permission !== INTERNET_PERMISSION,
  );
  return { ...config, android: { ...config.android, blockedPermissions } };
};

import resolveConfig from '@/app.config';
import appConfig from '@/app.json';
import devConfig from '@/dev/app.config';
import easConfig from '@/eas.json';

function listBlockedPermissions(environment) {
  jest.replaceProperty(process, 'env', environment);
  return resolveConfig({ config: appConfig.expo }).android.blockedPermissions;
}

afterEach(() => jest.restoreAllMocks());

it.each(['INTERNET', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])(
  'removes the %s permission from a release build',
  (name) => {
    expect(listBlockedPermissions({})).toContain(`android.permission.${name}`);
  },
);

it('lets a development build reach Metro', () => {
  expect(listBlockedPermissions(easConfig.build.development.env)).not.toContain(
    'android.permission.INTERNET',
  );
});

it('asks the dev server for no icon, since it cannot serve one from outside dev/', () => {
  const { plugins, ...manifestFields } = devConfig.expo;
  expect(JSON.stringify(manifestFields)).not.toContain('.png');
});

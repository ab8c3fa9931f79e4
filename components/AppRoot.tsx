import { getLocales } from 'expo-localization';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';

import { ServicesContext } from '@/lib/hooks/useServices';
import { setLocale } from '@/lib/i18n';
import type { Services } from '@/lib/services/types';

const routeContext = require.context('../app', true, /\.tsx$/);

void preventAutoHideAsync();
setLocale(getLocales());

export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <ServicesContext value={services}>
      <ExpoRoot context={routeContext} />
    </ServicesContext>
  );
}

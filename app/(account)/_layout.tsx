import { QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { TimerAlarm } from '@/components/activity/TimerAlarm';
import { TimerBanner } from '@/components/activity/TimerBanner';
import { GroupsHeader } from '@/components/groups/GroupsHeader';
import { useSyncNotices } from '@/components/sync/useSyncNotices';
import { Screen, ScreenBannerContext } from '@/components/ui/Screen';
import { SheetHost } from '@/components/ui/SheetHost';
import { Skeleton } from '@/components/ui/Skeleton';
import { AccountContext } from '@/lib/hooks/useAccount';
import { useAutomaticSync } from '@/lib/hooks/useAutomaticSync';
import { useDefaultView } from '@/lib/hooks/useDatabaseQueries';
import { useOpenedAccount } from '@/lib/hooks/useOpenedAccount';
import { useSessionStore } from '@/store/useSessionStore';

export default function AccountLayout(): ReactElement {
  const account = useOpenedAccount(useSessionStore((state) => state.session));
  if (!account) {
    return (
      <Screen>
        <GroupsHeader />
        <Skeleton hasTallRows />
      </Screen>
    );
  }

  return (
    <AccountContext value={account}>
      <QueryClientProvider client={account.queryClient}>
        <AccountNavigator />
      </QueryClientProvider>
    </AccountContext>
  );
}

function AccountNavigator(): ReactElement {
  useAutomaticSync();
  useSyncNotices();
  // Loaded ahead, so that a Teams tab opens straight into the right view.
  useDefaultView();
  return (
    <ScreenBannerContext value={<TimerBanner />}>
      <SheetHost>
        <Stack screenOptions={{ headerShown: false }}>
          <Stack.Screen name="index" />
          {/* Swiping back starts only at the edge, so that it does not compete with dragging a chip. */}
          <Stack.Screen name="groups/[groupId]" options={{ fullScreenGestureEnabled: false }} />
          <Stack.Screen name="timer" options={{ animation: 'slide_from_bottom' }} />
        </Stack>
      </SheetHost>
      <TimerAlarm />
    </ScreenBannerContext>
  );
}

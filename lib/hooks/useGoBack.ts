import { router, useNavigation } from 'expo-router';

/** Returns a handler that leaves this screen, once however often it is called. A deep link has no history, so it goes home. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    if (!navigation.isFocused()) return;
    if (navigation.canGoBack()) navigation.goBack();
    else router.replace('/');
  };
}

import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useProfileCard, useUpdateProfileCard } from '../api/profile';

/** Opens the My Card set-up once per account. It waits while another screen, such as a link's, covers the caller. */
export function useMyCardOffer(): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const { data: profile } = useProfileCard();
  const { mutate: updateProfile, isIdle } = useUpdateProfileCard();
  const shouldOffer = isFocused && isIdle && profile?.hasSeenSetup === false;

  useEffect(() => {
    if (!shouldOffer) return;
    updateProfile({ hasSeenSetup: true });
    navigation.navigate('MyCardSetup');
  }, [shouldOffer, updateProfile, navigation]);
}

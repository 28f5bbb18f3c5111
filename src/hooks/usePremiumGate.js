import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

export const usePremium = () => useSelector((state) => state.entitlement.premium);

/** Returns `gate(action)`, which runs the action for a Premium player and opens Upgrade for any other. */
export function usePremiumGate() {
  const isPremium = usePremium();
  const navigation = useNavigation();
  return (action) => (isPremium ? action?.() : navigation.navigate('Upgrade'));
}

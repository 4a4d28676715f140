import { PaywallScreen } from './PaywallScreen';
import { SubscriptionScreen } from './SubscriptionScreen';

export const paywallStackScreens = { Paywall: PaywallScreen, Subscription: SubscriptionScreen };

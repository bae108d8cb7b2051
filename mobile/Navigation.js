import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import useAlerts from './components/alerts/useAlerts';
import AgreementCheck from './components/auth/AgreementCheck';
import TabBar from './components/layout/TabBar';
import { PositionProvider } from './components/location/usePosition';
import useRequestedShop from './components/shop/useRequestedShop';
import { navigationTheme } from './components/themes';
import useLiveEvents from './config/useLiveEvents';
import { selectStage } from './redux/slices/account.slice';
import AgreementsView from './views/AgreementsView';
import BookmarksView from './views/BookmarksView';
import CreateAccountView from './views/CreateAccountView';
import DeclineView from './views/DeclineView';
import DeleteAccountView from './views/DeleteAccountView';
import HelpView from './views/HelpView';
import HiddenAuthorsView from './views/HiddenAuthorsView';
import HistoryView from './views/HistoryView';
import LocationUsesView from './views/LocationUsesView';
import MapView from './views/MapView';
import MenuView from './views/MenuView';
import PermissionsView from './views/PermissionsView';
import PhotosView from './views/PhotosView';
import ReportProblemView from './views/ReportProblemView';
import ResetPasswordView from './views/ResetPasswordView';
import RewardView from './views/RewardView';
import SearchView from './views/SearchView';
import SettingsView from './views/SettingsView';
import ShopDetailView from './views/ShopDetailView';
import SignInView from './views/SignInView';
import VerifyVisitView from './views/VerifyVisitView';
import WriteReviewView from './views/WriteReviewView';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

// From iOS 26 a swipe anywhere goes back, also over a shop's photos. This keeps it to the edge.
const STACK_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

function Tabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Map" component={MapView} />
      <Tab.Screen name="Bookmarks" component={BookmarksView} />
      <Tab.Screen name="History" component={HistoryView} />
    </Tab.Navigator>
  );
}

function LiveUpdates() {
  useLiveEvents();
  useAlerts();
  return null;
}

function RequestedShop({ canOpen }) {
  useRequestedShop({ canOpen });
  return null;
}

export default function Navigation({ onReady }) {
  const stage = useSelector(selectStage);
  const [canNavigate, setCanNavigate] = useState(false);
  const isReady = stage === 'ready' && canNavigate;

  function handleReady() {
    setCanNavigate(true);
    onReady();
  }

  return (
    <PositionProvider isEnabled={stage === 'ready'}>
      <NavigationContainer theme={navigationTheme} onReady={handleReady}>
        <Stack.Navigator screenOptions={STACK_OPTIONS}>
          {stage === 'signedOut' && (
            <>
              <Stack.Screen name="SignIn" component={SignInView} />
              <Stack.Screen name="CreateAccount" component={CreateAccountView} />
              <Stack.Screen name="ResetPassword" component={ResetPasswordView} />
            </>
          )}
          {stage === 'agreements' && (
            <>
              <Stack.Screen name="Agreements" component={AgreementsView} />
              <Stack.Screen name="Decline" component={DeclineView} />
            </>
          )}
          {stage === 'permissions' && (
            <Stack.Screen name="Permissions" component={PermissionsView} />
          )}
          {stage === 'ready' && (
            <>
              <Stack.Screen name="Tabs" component={Tabs} />
              <Stack.Screen name="Search" component={SearchView} />
              <Stack.Screen name="ShopDetail" component={ShopDetailView} />
              <Stack.Screen name="Menu" component={MenuView} />
              <Stack.Screen name="WriteReview" component={WriteReviewView} />
              <Stack.Screen name="Settings" component={SettingsView} />
              <Stack.Screen name="HiddenAuthors" component={HiddenAuthorsView} />
              <Stack.Screen name="LocationUses" component={LocationUsesView} />
              <Stack.Screen name="Help" component={HelpView} />
              <Stack.Screen name="ReportProblem" component={ReportProblemView} />
              <Stack.Group screenOptions={{ animation: 'fade', gestureEnabled: false }}>
                <Stack.Screen name="VerifyVisit" component={VerifyVisitView} />
                <Stack.Screen name="Reward" component={RewardView} />
                <Stack.Screen name="Photos" component={PhotosView} />
              </Stack.Group>
            </>
          )}
          {stage !== 'signedOut' && (
            <Stack.Screen
              name="DeleteAccount"
              component={DeleteAccountView}
              navigationKey={stage}
            />
          )}
        </Stack.Navigator>
        {stage !== 'signedOut' && <AgreementCheck />}
        {isReady && <LiveUpdates />}
        <RequestedShop canOpen={isReady} />
      </NavigationContainer>
    </PositionProvider>
  );
}

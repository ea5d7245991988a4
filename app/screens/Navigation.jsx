import {
  DarkTheme,
  NavigationContainer,
  useIsFocused,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useReducedMotion } from "react-native-reanimated";
import { ScreenFocusContext } from "../context/screenFocusContext";
import { COLORS } from "../theme";
import CameraScreen from "./CameraScreen";
import FolderScreen from "./FolderScreen";
import HomeScreen from "./HomeScreen";
import ImportScreen from "./ImportScreen";
import ManageFoldersScreen from "./ManageFoldersScreen";
import PhotoDetailScreen from "./PhotoDetailScreen";
import PrivacyScreen from "./PrivacyScreen";
import SearchScreen from "./SearchScreen";
import SettingsScreen from "./SettingsScreen";
import StarredScreen from "./StarredScreen";
import TrashScreen from "./TrashScreen";

const Stack = createNativeStackNavigator();

const THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: COLORS.background,
    primary: COLORS.accent,
  },
};

function FocusProvider({ children }) {
  return (
    <ScreenFocusContext value={useIsFocused()}>{children}</ScreenFocusContext>
  );
}

export default function Navigation() {
  const screenOptions = {
    title: "Tansu",
    headerShown: false,
    animation: useReducedMotion() ? "none" : "default",
    // iOS 26 would otherwise take swipes meant for the pager and zoom ruler.
    fullScreenGestureEnabled: false,
  };
  return (
    <NavigationContainer theme={THEME}>
      <Stack.Navigator
        screenOptions={screenOptions}
        screenLayout={({ children }) => (
          <FocusProvider>{children}</FocusProvider>
        )}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="Camera" component={CameraScreen} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Folder" component={FolderScreen} />
        <Stack.Screen name="Starred" component={StarredScreen} />
        <Stack.Screen name="PhotoDetail" component={PhotoDetailScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
        <Stack.Screen name="ManageFolders" component={ManageFoldersScreen} />
        <Stack.Screen name="Trash" component={TrashScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}

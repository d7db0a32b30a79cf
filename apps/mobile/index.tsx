import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { ctx } from 'expo-router/_ctx';

// The router's own entry adds a manager for the page's <head>, which no screen here uses.
registerRootComponent(() => <ExpoRoot context={ctx} />);

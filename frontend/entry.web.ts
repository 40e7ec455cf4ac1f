// expo-router's own entry renders in time slices, which delays a first screen that nothing can interrupt yet.
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { createElement } from 'react';

const routes = require.context('./app');

registerRootComponent(() => createElement(ExpoRoot, { context: routes }));

import '@expo/metro-runtime';
import './platform/polyfills';
// Before any screen, because the system may start the app only to run its background task.
import './runtime';
import 'expo-router/entry';

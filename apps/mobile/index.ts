import './src/platform/first-screen'
import 'expo-router/entry'

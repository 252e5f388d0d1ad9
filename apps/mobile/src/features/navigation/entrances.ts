export { WelcomeScreen } from '../accounts/welcome-screen'
export { VisitorScreen } from '../shops/visitor-screen'

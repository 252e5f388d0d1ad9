export { SignInScreen } from '../accounts/sign-in-screen'
export { WelcomeScreen } from '../accounts/welcome-screen'
export { VisitorScreen } from '../shops/visitor-screen'

export { SignInMethodsScreen as default } from '@/src/components/settings/SignInMethodsScreen';

export { LibraryScreen as default } from '@/features/designs/library-screen'

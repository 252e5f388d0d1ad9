export { SearchScreen as default } from '@/features/catalogue/search-screen'

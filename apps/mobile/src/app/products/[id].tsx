export { ProductScreen as default } from '@/features/catalogue/product-screen'

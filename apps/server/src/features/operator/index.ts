export { CANCEL_SUSPENDED_ORDERS, cancelSuspendedOrders } from './cancel-suspended-orders.ts'
export { addCategory, addProduct, setArchived } from './change-catalogue.ts'
export { findAccounts, findShops, listCatalogue, readAuditLog } from './look-up.ts'
export { setAccountSuspended, setShopSuspended } from './suspend.ts'

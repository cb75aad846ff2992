/** Every query key. A shorter key covers all that start with it, so `order(id)` is everything about one order. */
export const keys = {
  market: ['market'],
  marketOptions: ['market-options'],
  places: (query: object) => ['places', query],

  me: ['me'],
  deletion: ['me', 'deletion'],

  notifications: ['notifications'],
  notificationList: ['notifications', 'list'],
  unreadCount: ['notifications', 'unread'],

  products: ['products'],
  heldCatalogue: ['held-catalogue'],
  catalogueCheck: ['products', 'catalogue'],
  firstProducts: ['products', 'first'],
  operatorProducts: (filters: object = {}) => ['products', 'operator', filters],
  product: (id: string) => ['products', 'one', id],
  productToEdit: (id: string) => ['products', 'edit', id],
  quote: (request: object) => ['products', 'quote', request],

  /** The lists that can change when any order does. */
  orderLists: ['order-lists'],
  orders: (filters: object = {}) => ['order-lists', 'orders', filters],
  sites: ['order-lists', 'sites'],
  jobs: ['order-lists', 'jobs'],
  ownBids: ['order-lists', 'bids'],
  schedule: ['order-lists', 'schedule'],
  operatorOrders: (filters: object = {}) => ['order-lists', 'operator', filters],
  disputes: (filters: object = {}) => ['order-lists', 'disputes', filters],
  deletions: ['order-lists', 'deletions'],

  everyOrder: ['order'],
  order: (id: string) => ['order', id],
  orderDetail: (id: string) => ['order', id, 'detail'],
  bids: (id: string) => ['order', id, 'bids'],
  job: (id: string) => ['order', id, 'job'],
  tracking: (id: string) => ['order', id, 'tracking'],
  threads: (id: string) => ['order', id, 'threads'],
  messages: (id: string, truckerId: string) => ['order', id, 'threads', truckerId, 'messages'],
  proof: (url: string) => ['proof', url],

  truckers: ['truckers'],
  trucker: (id: string) => ['truckers', 'one', id],
  reviews: (truckerId: string) => ['truckers', 'reviews', truckerId],
  operatorTruckers: (filters: object = {}) => ['truckers', 'operator', filters],
} as const;

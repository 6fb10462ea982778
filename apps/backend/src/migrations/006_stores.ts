import { ddl } from "./ddl";

export const stores = ddl(`
  create table stores (
    id SERIAL_KEY, uuid text not null unique, retailerId integer not null references retailers on delete cascade,
    code text not null, name text not null, lat double precision not null, lng double precision not null,
    address text not null default '', postalCode text not null default '', version integer not null default 1,
    unique (retailerId, code)
  );
  create index stores_by_place on stores (lat, lng);
  create table stock (
    wineId integer not null references wines on delete cascade, storeId integer not null references stores on delete cascade,
    sku text not null default '', quantity integer not null, updatedAt text not null, primary key (wineId, storeId, sku)
  ) CLUSTERED;
`);

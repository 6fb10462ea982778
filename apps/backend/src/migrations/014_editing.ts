import { ddl } from "./ddl";

export const editing = ddl(`
  create table lookAlikes (
    familyId integer primary key references families on delete cascade, fingerprint text not null,
    likeId integer references families on delete cascade
  );
  create index look_alikes_by_fingerprint on lookAlikes (fingerprint, familyId);
  create index look_alikes_suggested on lookAlikes (likeId) where likeId is not null;
  alter table reviews add column writtenByEditor integer not null default 0;
  create index reviews_in_draft on reviews (id) where state = 'draft';
  create index listings_by_age on listings (retailerId, seenOn) where delistedOn is null;
  create index listings_delisted on listings (retailerId, sku) where delistedOn is not null;
  create index listings_with_offers on listings (retailerId, sku) where coalesce(saleCents, bonusPoints) is not null;
`);

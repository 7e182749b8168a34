create extension if not exists btree_gist;

create type place_kind as enum ('locality', 'point_of_interest', 'street', 'address');

-- Imported names and addresses. `search_key` is the normalized name, and `cell_id` the grid cell within which equal
-- names are stored once. `search_words` also holds the city and country, and is empty for an address.
create table places (
  id integer primary key generated always as identity,
  region_id integer not null references regions on delete cascade,
  kind place_kind not null,
  name text not null,
  city text not null,
  country text not null,
  lat double precision not null,
  lon double precision not null,
  search_key text collate "C" not null,
  search_words tsvector not null,
  cell_id integer not null,
  unique (search_key, cell_id, kind, region_id)
);
create index on places (region_id);

-- An inverted index that returns the places of a word in order of distance, so a search reads a bounded number of rows
-- however common the word is. Rows are deleted through `region_id`, which spares an index on `place_id`.
create table place_words (
  word text collate "C" not null,
  position point not null,
  place_id integer not null,
  region_id integer not null references regions on delete cascade
);
create index on place_words using gist (word, position);
create index on place_words (region_id);

-- The distinct words, for expanding prefixes and typos.
create table place_vocabulary (
  word text collate "C" not null,
  region_id integer not null references regions on delete cascade,
  place_count integer not null,
  primary key (word, region_id)
);
create index on place_vocabulary (region_id);

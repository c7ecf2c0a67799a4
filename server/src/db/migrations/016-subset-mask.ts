export const subsetMaskMigration = `
-- PL/pgSQL is compiled once per connection, whereas an SQL function is planned again in every statement.
create or replace function has_subset_mask(masks int[], superset int) returns boolean
language plpgsql immutable cost 5 as $$
declare
  mask int;
begin
  foreach mask in array coalesce(masks, '{}') loop
    if mask & superset = mask then
      return true;
    end if;
  end loop;
  return false;
end $$;
`;

-- Adds the point's own columns, so that the station detail need not join its points twice.
CREATE OR REPLACE VIEW visible_connectors AS
SELECT
    connectors.id,
    connectors.charge_point_id,
    stations.primary_id AS station_id,
    stations.id AS source_station_id,
    station_sources.kind AS source_kind,
    charge_points.status,
    connectors.reference,
    connectors.connector_type,
    connectors.current_type,
    connectors.power_kw,
    coalesce(price_lists.price_per_kwh, connectors.tariff_per_kwh) AS price_per_kwh,
    coalesce(price_lists.price_per_min, connectors.tariff_per_min) AS price_per_min,
    charge_points.reference AS point_reference,
    charge_points.evse_id,
    charge_points.label,
    charge_points.status_updated_at
FROM connectors
JOIN charge_points ON charge_points.id = connectors.charge_point_id
JOIN stations ON stations.id = charge_points.station_id
JOIN station_sources ON station_sources.id = stations.source_id
LEFT JOIN price_lists
    ON price_lists.network_id = stations.network_id
    AND price_lists.current_type = connectors.current_type
WHERE stations.is_listed AND charge_points.is_listed AND NOT charge_points.is_duplicate;

-- The children of one parent are adjacent, so ANALYZE's sample of pages finds too few parents.
-- A negative value is the number of distinct values as a share of the rows.
ALTER TABLE stations ALTER primary_id SET (n_distinct = -0.75);
ALTER TABLE charge_points ALTER station_id SET (n_distinct = -0.4);
ALTER TABLE connectors ALTER charge_point_id SET (n_distinct = -0.9);

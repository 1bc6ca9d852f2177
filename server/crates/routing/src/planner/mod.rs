//! Chooses the charging stops of a trip.

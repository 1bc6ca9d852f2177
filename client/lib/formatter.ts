import type { TFunction } from "i18next";

import { preventWrapping } from "@/lib/preventWrapping";

/** An RFC 3339 string, epoch milliseconds or a date. */
type Timestamp = string | number | Date;

export interface Formatter {
  formatNumber: (value: number, maximumFractionDigits?: number) => string;
  /** Formats without grouping, for a text input. NaN gives an empty string. */
  formatInputNumber: (value: number) => string;
  formatMoney: (amountEur: number) => string;
  formatWholeEuros: (amountEur: number) => string;
  /** Shows up to four decimals: "€0.2841". */
  formatUnitPrice: (priceEur: number) => string;
  formatEnergy: (energyKwh: number, maximumFractionDigits?: number) => string;
  formatPower: (powerKw: number) => string;
  formatDistance: (distanceKm: number) => string;
  formatDuration: (durationMin: number) => string;
  /** Formats as a stopwatch: "16:12" or "1:02:03". */
  formatElapsed: (durationSeconds: number) => string;
  /** Takes a value from 0 to 100. */
  formatPercent: (percent: number, maximumFractionDigits?: number) => string;
  formatTime: (timestamp: Timestamp) => string;
  /** Includes the year when it is not the current one. */
  formatDate: (timestamp: Timestamp) => string;
  /** Takes a `YYYY-MM-DD` date, which is the same day in every time zone. */
  formatCalendarDate: (date: string) => string;
  formatDateTime: (timestamp: Timestamp) => string;
  formatMonth: (timestamp: Timestamp) => string;
  /** Gives "2 min ago". */
  formatAge: (timestamp: Timestamp, now: Timestamp) => string;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, "0");
}

export function createFormatter(locale: string, t: TFunction): Formatter {
  // Constructing an Intl.NumberFormat is slow on Hermes, and lists format on every row.
  const numberFormats = new Map<string, Intl.NumberFormat>();

  function formatWithOptions(
    value: number,
    options: Intl.NumberFormatOptions,
  ): string {
    const key = JSON.stringify(options);
    const numberFormat =
      numberFormats.get(key) ?? new Intl.NumberFormat(locale, options);
    numberFormats.set(key, numberFormat);
    return numberFormat.format(value);
  }

  function formatNumber(value: number, maximumFractionDigits = 0): string {
    return formatWithOptions(value, { maximumFractionDigits });
  }

  function formatEuros(value: number, maximumFractionDigits: number): string {
    return formatWithOptions(value, {
      style: "currency",
      currency: "EUR",
      minimumFractionDigits: Math.min(2, maximumFractionDigits),
      maximumFractionDigits,
    });
  }

  function formatDistance(distanceKm: number): string {
    const metres = Math.round(distanceKm * 100) * 10;
    if (metres < 1000)
      return t("units.metres", { value: formatNumber(metres) });
    return t("units.kilometres", {
      value: formatNumber(distanceKm, distanceKm < 10 ? 1 : 0),
    });
  }

  function formatDuration(durationMin: number): string {
    const minutes = Math.round(durationMin);
    if (minutes < 60) return t("units.minutes", { minutes });
    return t("units.hoursMinutes", {
      hours: Math.floor(minutes / 60),
      minutes: padTwoDigits(minutes % 60),
    });
  }

  function formatElapsed(durationSeconds: number): string {
    const seconds = Math.max(0, Math.floor(durationSeconds));
    const minutes = Math.floor(seconds / 60);
    const leadingPart =
      minutes < 60
        ? minutes
        : `${Math.floor(minutes / 60)}:${padTwoDigits(minutes % 60)}`;
    return `${leadingPart}:${padTwoDigits(seconds % 60)}`;
  }

  function formatTime(timestamp: Timestamp): string {
    return new Date(timestamp).toLocaleTimeString(locale, {
      timeStyle: "short",
    });
  }

  function formatCalendar(
    timestamp: Timestamp,
    options: Intl.DateTimeFormatOptions,
  ): string {
    const date = new Date(timestamp);
    const year =
      date.getFullYear() === new Date().getFullYear() ? undefined : "numeric";
    return date.toLocaleDateString(locale, { ...options, year });
  }

  function formatDate(timestamp: Timestamp): string {
    return formatCalendar(timestamp, { day: "numeric", month: "short" });
  }

  function formatAge(timestamp: Timestamp, now: Timestamp): string {
    const minutes = Math.floor(
      (new Date(now).getTime() - new Date(timestamp).getTime()) / 60_000,
    );
    if (minutes < 1) return t("age.now");
    if (minutes < 60) return t("age.minutes", { count: minutes });
    if (minutes < 24 * 60)
      return t("age.hours", { count: Math.floor(minutes / 60) });
    return t("age.days", { count: Math.floor(minutes / (24 * 60)) });
  }

  return {
    formatNumber,
    formatInputNumber: (value) =>
      Number.isNaN(value)
        ? ""
        : formatWithOptions(value, {
            useGrouping: false,
            maximumFractionDigits: 4,
          }),
    formatMoney: (amountEur) => formatEuros(amountEur, 2),
    formatWholeEuros: (amountEur) => formatEuros(amountEur, 0),
    formatUnitPrice: (priceEur) => formatEuros(priceEur, 4),
    formatEnergy: (energyKwh, maximumFractionDigits = 1) =>
      t("units.kilowattHours", {
        value: formatNumber(energyKwh, maximumFractionDigits),
      }),
    formatPower: (powerKw) =>
      t("units.kilowatts", {
        value: formatNumber(powerKw, powerKw < 10 ? 1 : 0),
      }),
    formatDistance,
    formatDuration,
    formatElapsed,
    formatPercent: (percent, maximumFractionDigits = 0) =>
      formatWithOptions(percent / 100, {
        style: "percent",
        maximumFractionDigits,
      }),
    formatTime,
    formatDate,
    formatCalendarDate: (date) =>
      preventWrapping(formatDate(`${date}T12:00:00`)),
    formatDateTime: (timestamp) =>
      `${formatDate(timestamp)}, ${formatTime(timestamp)}`,
    formatMonth: (timestamp) => formatCalendar(timestamp, { month: "long" }),
    formatAge,
  };
}

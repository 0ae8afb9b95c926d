import { getSavingPercent } from "../../../domain/billing/product";

describe("getSavingPercent", () => {
  it.each([
    [7.99, 49.99, 47],
    [10, 96, 20],
    [5, 60, 0],
    [5, 70, 0],
  ])(
    "for %d a month and %d a year is %i",
    (monthlyPrice, yearlyPrice, expectedPercent) => {
      const monthly = { id: "monthly", price: monthlyPrice };
      const yearly = { id: "yearly", price: yearlyPrice };

      expect(getSavingPercent(yearly, [monthly, yearly])).toBe(expectedPercent);
    },
  );

  it("is 0 without a monthly plan to compare with", () => {
    const yearly = { id: "yearly", price: 50 };

    expect(getSavingPercent(yearly, [yearly])).toBe(0);
  });
});

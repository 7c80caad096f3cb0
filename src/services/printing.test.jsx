import { printToFileAsync } from "expo-print";

import { printing } from "./printing.js";

jest.mock("expo-print");
printToFileAsync.mockResolvedValue({ uri: "file:///cache/Print/1.pdf", numberOfPages: 1 });

test("prints on A4 instead of the default US Letter", async () => {
  await printing.printToPdf({ html: "<h1>Report</h1>" });

  expect(printToFileAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ html: "<h1>Report</h1>", width: 595, height: 842 }),
  );
});

test("returns the URI of the PDF", async () => {
  expect(await printing.printToPdf({ html: "" })).toEqual({ uri: "file:///cache/Print/1.pdf" });
});

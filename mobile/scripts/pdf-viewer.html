<!doctype html>
<html lang="el">
  <meta charset="utf-8" />
  <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=5" />
  <style>
    body {
      margin: 0;
      padding: 12px 12px 0;
      background: #8793a0;
    }
    canvas {
      display: block;
      width: 100%;
      max-width: 840px;
      margin: 0 auto 12px;
      background: #fff;
    }
  </style>
  <body>
    <script id="pdf" type="text/plain">
      __PDF_BASE64__
    </script>
    <!-- PDFJS_MODULES -->
    <script type="module">
      const CANVAS_WIDTH = 1500;
      const host = window.ReactNativeWebView ?? { postMessage: (message) => parent.postMessage(message, "*") };

      // A page holds pixels only while it is near the viewport, so a long document fits in memory.
      function observePage(page, canvas) {
        const viewport = page.getViewport({ scale: CANVAS_WIDTH / page.getViewport({ scale: 1 }).width });
        canvas.style.aspectRatio = viewport.width / viewport.height;
        let renderTask;
        const observer = new IntersectionObserver(
          (entries) => {
            renderTask?.cancel();
            const isVisible = entries.at(-1).isIntersecting;
            canvas.width = isVisible ? viewport.width : 0;
            canvas.height = isVisible ? viewport.height : 0;
            renderTask = isVisible ? page.render({ canvas, viewport }) : undefined;
            renderTask?.promise.catch((error) => {
              if (error.name !== "RenderingCancelledException") host.postMessage("failed");
            });
          },
          { rootMargin: "100%" },
        );
        observer.observe(canvas);
      }

      try {
        const data = atob(document.getElementById("pdf").textContent.trim());
        const pdf = await pdfjsLib.getDocument({ data }).promise;
        for (let pageNumber = 1; pageNumber <= pdf.numPages; pageNumber += 1) {
          observePage(await pdf.getPage(pageNumber), document.body.appendChild(document.createElement("canvas")));
        }
        host.postMessage("loaded");
      } catch {
        host.postMessage("failed");
      }
    </script>
  </body>
</html>

<!doctype html>
<html lang="%LANG_ISO_CODE%">
    <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>%WEB_TITLE%</title>
        <style>
            html,
            body,
            #root {
                height: 100%;
                margin: 0;
            }
            #root {
                display: flex;
            }
            /* The splash screen: what shows on a slow link until the app paints over it. */
            body {
                overflow: hidden;
                background: #0c1424;
            }
            body::before {
                content: 'EXPERT MARKET' / '';
                position: fixed;
                inset: 45% 0 auto;
                z-index: -1;
                color: #fff;
                font: bold 18px monospace;
                letter-spacing: 2px;
                text-align: center;
            }
        </style>
    </head>
    <body>
        <noscript style="color: white">This app needs JavaScript.</noscript>
        <div id="root"></div>
    </body>
</html>
